import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { DatesProvider } from '../../../session/useDates';
import { Button } from '../../../ui/Button';
import { DialogHost } from '../../../ui/dialogs';
import { ToastHost } from '../../../ui/toast';
import { Seat } from './Seat';

export function SeatScreen({ route: { params } }: ScreenProps<'Seat'>): ReactNode {
  return <Seat key={params.token} token={params.token} onBack={useGo().back} />;
}

/** In place of sign-in, for someone who came by a seat's link. */
export function SignedOutSeat({ token, onSignIn }: { token: string; onSignIn: () => void }): ReactNode {
  return (
    <DatesProvider>
      <ToastHost>
        <DialogHost>
          <View role="main" style={styles.main}>
            <Seat key={token} token={token}>
              <Button variant="plain" label="I have an account" onPress={onSignIn} />
            </Seat>
          </View>
        </DialogHost>
      </ToastHost>
    </DatesProvider>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
