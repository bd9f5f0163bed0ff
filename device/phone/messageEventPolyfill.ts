// partysocket constructs a global MessageEvent, which React Native does not define.
Object.assign(globalThis, {
  MessageEvent: class extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  },
});
