import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Source } from '../../../device/media/services';

export interface VideoProps {
  source: Source;
  onFailure: () => void;
}

/** Plays at once, with the system's controls. */
export function Video({ source, onFailure }: VideoProps): ReactNode {
  const player = useVideoPlayer(source, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailure());
  // Android's default surface doesn't slide with the page.
  return (
    <VideoView player={player} aria-label="Video" surfaceType="textureView" style={StyleSheet.absoluteFill} />
  );
}
