import type { Feature } from '../sync/model';
import { createDatePoll, deleteDatePoll, editDatePoll, offerTimes, withdrawTime } from './commands';
import { chooseTime, markTime } from './deciding';
import { nudgeDatePoll } from './nudge';
import { DateMark, DateOffer, DatePoll } from './rows';

export const datePolls: Feature = {
  kinds: [DatePoll, DateOffer, DateMark],
  commands: [
    createDatePoll,
    editDatePoll,
    deleteDatePoll,
    offerTimes,
    withdrawTime,
    markTime,
    chooseTime,
    nudgeDatePoll,
  ],
};
