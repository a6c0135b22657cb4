export class ChangeEmitter {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emitChange = (): void => [...this.listeners].forEach((listener) => listener());
}

/** The shape that `useSyncExternalStore` reads. */
export class ObservableValue<Value> extends ChangeEmitter {
  constructor(private value: Value) {
    super();
  }

  readonly getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.emitChange();
  }
}
