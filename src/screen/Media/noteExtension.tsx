import {LinkEmbeds} from '../LinkEmbed/LinkEmbeds';
import {insertLink} from '../LinkEmbed/linkPrompts';
import type {NoteExtension} from '../Note/extensions';
import {insertAudio, insertVideo} from './insertMedia';
import {NotePlayer} from './NotePlayer';
import {RecordingBar} from './recording/RecordingBar';

function MediaFooter() {
  return (
    <>
      <NotePlayer />
      <RecordingBar />
    </>
  );
}

export default {
  order: 30,
  Background: LinkEmbeds,
  Footer: MediaFooter,
  componentTiles: [
    {label: 'Audio', icon: 'microphone-outline', insertComponent: insertAudio},
    {label: 'Video', icon: 'video-outline', insertComponent: insertVideo},
    {
      label: 'Video link',
      icon: 'play-box-outline',
      insertComponent: openNote => insertLink(openNote, 'video_link'),
    },
    {
      label: 'Prototype link',
      icon: 'gesture-tap-button',
      insertComponent: openNote => insertLink(openNote, 'prototype_link'),
    },
  ],
} satisfies NoteExtension;
