// The package has no type declarations. This is the part of its documented API that is used here.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Partial<Record<string, string>>) => void,
    ): this;
    on(event: 'text', listener: (text: string) => void): this;
    write(chunk: string): this;
    end(): void;
  }
}
