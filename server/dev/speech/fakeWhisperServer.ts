import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

type Reply = { text: string } | { error: string };

export interface FakeWhisperServer {
  /** The `SPEECH_URL`. */
  url: string;
  close: () => Promise<void>;
}

const TURKISH_SENTENCE =
  "Selin Arslan'ın Samsung A54 telefonu şarj olmuyor, tahmini 1.500 lira, yarın teslim.";
const ENGLISH_SENTENCE =
  "Selin Arslan's Samsung A54 phone is not charging, estimate 1,500 lira, due tomorrow.";

/** A text file is its own transcript, so a test chooses what is said without any shared state. */
async function transcribeForm(form: FormData): Promise<Reply> {
  const file = form.get('file');
  if (!(file instanceof Blob)) return { error: "no 'file' field in the request" };
  const bytes = Buffer.from(await file.arrayBuffer());
  if (isUtf8(bytes) && !bytes.includes(0)) return { text: bytes.toString() };
  return { text: form.get('language') === 'en' ? ENGLISH_SENTENCE : TURKISH_SENTENCE };
}

async function readForm(request: IncomingMessage): Promise<FormData> {
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  return new Response(await buffer(request), { headers }).formData();
}

/** Serves whisper-server's protocol on a free loopback port. It recognises no speech. */
export async function startFakeWhisperServer(
  createReply: (form: FormData) => Promise<Reply> = transcribeForm,
): Promise<FakeWhisperServer> {
  const server = createServer((request, response) => {
    readForm(request)
      .then(createReply)
      .then(
        (reply) =>
          response.setHeader('content-type', 'application/json').end(JSON.stringify(reply)),
        (error) => response.writeHead(500).end(String(error)),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/inference`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
