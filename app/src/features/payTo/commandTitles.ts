export const PAY_TO_TITLES = {
  setWayToPay: 'Your payment details',
  removeWayToPay: 'Removing payment details',
  sharePayTo: 'Who sees your payment details',
};
