export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit: (value: Value) => void;
}

/** State that a service owns. It stays outside the Redux store, so a change runs no unrelated selector. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: Subscribe<Value>;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    // The copy keeps a listener that is added during an event from receiving that event.
    emit: (value) => [...listeners].forEach((listener) => listeners.has(listener) && listener(value)),
  };
}

/** Reports the events of all `sources` at most once in `intervalMs`: the first at once, the others at its end. */
export function mergeThrottled(
  sources: readonly { subscribe: (listener: () => void) => () => void }[],
  intervalMs: number,
): Subscribe<void> {
  return (listener) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasPendingEvent = false;

    function handleEvent(): void {
      hasPendingEvent = timer !== undefined;
      if (hasPendingEvent) return;
      timer = setTimeout(() => {
        timer = undefined;
        if (hasPendingEvent) handleEvent();
      }, intervalMs);
      listener();
    }

    const unsubscribers = sources.map(({ subscribe }) => subscribe(handleEvent));
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  };
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const { subscribe, emit } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
  };
}
