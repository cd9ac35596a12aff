import {
  LIVE_PING_MS,
  LIVE_TOKEN_REFUSED,
  type LiveMessage,
  type LiveTopic,
} from '@cropprice/core/live';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { checkConnection, isOnline, onConnectionChange } from './connection';
import { catchUp, refreshAfter } from './live-refresh';
import { tokenFor } from './session';
import { apiUrl } from '@/config/server';

const SILENCE_LIMIT_MS = 2.5 * LIVE_PING_MS;
const LONGEST_RETRY_MS = 30_000;

const topicListeners = new Set<{ topic: LiveTopic; listener: () => void }>();
const stateListeners = new Set<() => void>();
let live = false;

function setLive(value: boolean): void {
  live = value;
  stateListeners.forEach((listener) => listener());
}

function onLiveChange(listener: () => void) {
  stateListeners.add(listener);
  return () => void stateListeners.delete(listener);
}

/** False while the stream is down, when a screen that must stay fresh should poll. */
export const useIsLive = () => useSyncExternalStore(onLiveChange, () => live);

/** Also called whenever the stream (re)opens, since changes may have been missed. */
export function onLiveTopic(topic: LiveTopic, listener: () => void): () => void {
  const entry = { topic, listener };
  topicListeners.add(entry);
  return () => void topicListeners.delete(entry);
}

function receive(message: LiveMessage): void {
  if (message.type === 'ping') return;
  if (message.type === 'changed') void refreshAfter(message);
  else {
    setLive(true);
    catchUp(message.quietMs);
  }
  for (const { topic, listener } of topicListeners) {
    if (message.type === 'ready' || message.topic === topic) listener();
  }
}

/** Keeps the account's one stream open until the returned function is called. */
export function openLiveStream(accountId: string): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let refusedToken: string | undefined;
  let failures = 0;
  // Each hang-up starts a new attempt; callbacks of an older one then do nothing.
  let attempt = 0;

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function hangUp() {
    attempt += 1;
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
    setLive(false);
  }

  function retryLater() {
    hangUp();
    void checkConnection();
    // Jittered, so that a restarted server is not met by every phone at once.
    const delayMs = Math.min(LONGEST_RETRY_MS, 1000 * 2 ** failures++) * (0.5 + Math.random() / 2);
    after(delayMs, () => void connect());
  }

  async function connect() {
    hangUp();
    if (!isOnline()) return;
    const mine = attempt;
    const token = await tokenFor(accountId, refusedToken).catch(() => undefined);
    if (mine !== attempt) return;
    if (!token) return retryLater();

    const opened = (socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`));
    after(SILENCE_LIMIT_MS, retryLater);
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }: MessageEvent<string>) => {
      if (mine !== attempt) return;
      failures = 0;
      after(SILENCE_LIMIT_MS, retryLater);
      receive(JSON.parse(data) as LiveMessage);
    };
    opened.onclose = ({ code }) => {
      if (code === LIVE_TOKEN_REFUSED) refusedToken = token;
      if (mine === attempt) retryLater();
    };
  }

  const stops = [
    hangUp,
    onConnectionChange(() => void connect()),
    focusManager.subscribe((focused) => void (focused && !live && connect())),
  ];
  void connect();
  return () => stops.forEach((stop) => stop());
}
