export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface Photo extends Size {
  uri: string;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface TransferReply {
  status: number;
  body: string;
}

export interface RemoteFile {
  url: string;
  fileName: string;
  mimeType: string;
}
