import { effect } from '@preact/signals-core';
import { useEffect } from 'react';
import { useClient, useDevice } from '../../session/contexts';

/** Keeps no picture on the device that its person may no longer see. */
export function useForgetPictures(): void {
  const { media } = useDevice();
  const { session } = useClient();
  useEffect(
    () =>
      effect(() => {
        if (session.value?.accessLosses.value !== 0) void media.forgetPictures();
      }),
    [media, session],
  );
}
