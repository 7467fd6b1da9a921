import { useEffect, useState } from 'react';

/** Reads the clock on every tick, because a phone suspends timers while its user reads the e-mail. */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.floor((currentTime - startTime) / 1000);
  const secondsLeft = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  function restart() {
    const restartTime = Date.now();
    setStartTime(restartTime);
    setCurrentTime(restartTime);
  }

  return { secondsLeft, restart };
}
