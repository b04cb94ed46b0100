import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {formatPlaybackTime} from '../../components/media/mediaFormats';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, useTheme} from '../../core/theme';
import {usePlatform} from '../../hooks/usePlatform';
import type {
  AudioPlayback,
  PlaybackOptions,
  PlaybackState,
} from '../../platform/mediaPorts';
import {radii, sizes, spacing} from '../../utils/metrics';

const RATE_STEP = 0.5;
const MAX_RATE = 2;

function useAudioPlayback(options: PlaybackOptions) {
  const {media} = usePlatform();
  const playbackRef = useRef<AudioPlayback>(null);
  const [state, setState] = useState({
    ...options.initialState,
    isPlaying: false,
  });
  const [durationSeconds, setDurationSeconds] = useState<number>();
  const [rate, setRate] = useState(1);

  function updateState(change: Partial<PlaybackState>) {
    setState(previousState => ({...previousState, ...change}));
    options.onStateChange(change);
  }

  const loadAudio = useEffectEvent(() =>
    media.loadAudio({
      ...options,
      onStateChange: updateState,
      onDurationChange: setDurationSeconds,
    }),
  );
  useEffect(() => {
    playbackRef.current = loadAudio();
    return playbackRef.current.release;
  }, [options.uri]);

  return {
    ...state,
    durationSeconds,
    rate,
    togglePlayback: () => playbackRef.current?.setIsPlaying(!state.isPlaying),
    seekTo(positionSeconds: number) {
      playbackRef.current?.seekTo(positionSeconds);
      updateState({positionSeconds});
    },
    cycleRate() {
      const nextRate = rate < MAX_RATE ? rate + RATE_STEP : 1;
      playbackRef.current?.setRate(nextRate);
      setRate(nextRate);
    },
  };
}

export function AudioPlayer(options: PlaybackOptions) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {SeekBar} = usePlatform().media;
  const {
    isPlaying,
    positionSeconds,
    durationSeconds,
    rate,
    togglePlayback,
    seekTo,
    cycleRate,
  } = useAudioPlayback(options);
  const positionText = formatPlaybackTime(positionSeconds);
  const durationText = durationSeconds
    ? formatPlaybackTime(durationSeconds)
    : '–:––';
  return (
    <View style={styles.player}>
      {durationSeconds === undefined ? (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.onPrimary}
          style={[styles.button, styles.playButton]}
        />
      ) : (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          color="onPrimary"
          onPress={togglePlayback}
          style={styles.playButton}
        />
      )}
      <Text variant="caption" align="right" style={styles.position}>
        {positionText}
      </Text>
      <View style={styles.seekBar}>
        <SeekBar
          positionSeconds={positionSeconds}
          durationSeconds={durationSeconds ?? 0}
          valueText={`${positionText} of ${durationText}`}
          onSeek={seekTo}
        />
      </View>
      <Text variant="caption">{durationText}</Text>
      <Touchable
        label={`Speed ${rate}×`}
        onPress={cycleRate}
        style={styles.button}>
        <Text variant="captionLabel" color="primary">
          {rate}×
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.gutter,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  playButton: {backgroundColor: colors.primary},
  position: {minWidth: 32},
  seekBar: {flex: 1},
}));
