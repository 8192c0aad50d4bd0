/** A set of callbacks that receive the same values. */
export class Listeners<Value> {
  private readonly callbacks = new Set<(value: Value) => void>();

  subscribe(callback: (value: Value) => void): () => void {
    this.callbacks.add(callback);
    return () => {
      this.callbacks.delete(callback);
    };
  }

  emit(value: Value): void {
    [...this.callbacks].forEach(callback => callback(value));
  }
}
