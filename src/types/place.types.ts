export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Place extends Coordinates {
  id: string;
  name: string;
  radiusM: number;
  pinned: boolean;
}

export interface Fix extends Coordinates {
  accuracyM: number;
}

export interface Locator {
  /** False for as long as the system will still ask. */
  isDenied(): Promise<boolean>;
  /** Asks if need be. */
  requestAccess(): Promise<boolean>;
  getFix(): Promise<Fix>;
}

export type FoundAddress = Coordinates & { name: string };

export interface AddressSearch {
  /** Sends the typed text, and nothing else. */
  search(text: string): Promise<FoundAddress[] | 'needsLocation' | 'noGeocoder'>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

export interface WebPageProps {
  html: string;
  /** Posted to the page whenever it changes. */
  message: string | null;
  onMessage: (message: string) => void;
}
