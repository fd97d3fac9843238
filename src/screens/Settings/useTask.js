import {useRef, useState} from 'react';

/**
 * Returns {run, isRunning, error}. run(input) calls task(input) unless it is
 * already running; error is what the latest run rejected with, or null.
 */
export function useTask(task) {
  const [state, setState] = useState({isRunning: false, error: null});
  const isLocked = useRef(false);

  async function run(input) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setState({isRunning: true, error: null});
    try {
      await task(input);
      setState({isRunning: false, error: null});
    } catch (error) {
      setState({isRunning: false, error});
    } finally {
      isLocked.current = false;
    }
  }

  return {run, ...state};
}
