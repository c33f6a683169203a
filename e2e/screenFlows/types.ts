/** Called once the page shows the screen or state named `screenName`. */
export type ScreenVisitor = (screenName: string) => Promise<void>;
