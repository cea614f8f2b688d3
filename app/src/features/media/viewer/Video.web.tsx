import type { ReactNode } from 'react';
import type { VideoProps } from './Video';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function Video({ source, onFailure }: VideoProps): ReactNode {
  return (
    // oxlint-disable-next-line jsx-a11y/media-has-caption -- friends' videos come without captions
    <video
      src={source.uri}
      aria-label="Video"
      controls
      autoPlay
      playsInline
      onError={onFailure}
      // A browser without the video's codec plays the sound alone, and reports nothing.
      onLoadedData={({ currentTarget }) => currentTarget.videoWidth === 0 && onFailure()}
      style={FILL}
    />
  );
}
