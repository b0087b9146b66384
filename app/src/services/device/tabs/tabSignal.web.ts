import type {Announce, OnAnnounce} from './types';

// One channel for sending and listening, since a channel does not hear itself.
const channel = new BroadcastChannel('credit-book');

export const announce: Announce = topic => channel.postMessage(topic);

export const onAnnounce: OnAnnounce = (topic, listener) => {
  const hear = ({data}: MessageEvent) => {
    if (data === topic) listener();
  };
  channel.addEventListener('message', hear);
  return () => channel.removeEventListener('message', hear);
};
