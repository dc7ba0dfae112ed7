// Finds the objects of a well-formed PDF by its cross-references (ISO 32000-1, 7.5).
import { inflateSync } from 'node:zlib';
import { Tokens, Unusual } from './syntax.js';

/** For all the streams of one file together. Two hundred DANFEs take less than half. */
const MOST_STREAM_BYTES = 24 * 1024 * 1024;
const MOST_ONE_STREAM = 1024 * 1024;
const MOST_OBJECTS = 50_000;
const [PREDICT_NONE, PREDICT_UP] = [0, 2];

function undoPrediction(data, columns) {
  const rows = Math.floor(data.length / (columns + 1));
  const plain = Buffer.alloc(rows * columns);
  for (let row = 0; row < rows; row++) {
    const kind = data[row * (columns + 1)];
    if (kind !== PREDICT_NONE && kind !== PREDICT_UP) throw new Unusual();
    for (let at = row * columns; at < (row + 1) * columns; at++)
      plain[at] = data[at + row + 1] + (kind === PREDICT_UP && row ? plain[at - columns] : 0);
  }
  return plain;
}

/** Gives the file's `catalog`, `get(dictionary, name)`, which follows references, and `streamOf`. */
export function openObjects(bytes) {
  const places = new Map();
  const objects = new Map();
  let allowance = MOST_STREAM_BYTES;

  const get = (dictionary, name) => resolve(dictionary?.get(name));

  function resolve(value) {
    if (value?.ref === undefined) return value;
    if (!objects.has(value.ref)) {
      const { offset, pack } = places.get(value.ref) ?? {};
      objects.set(value.ref, pack ? unpack(pack, value.ref) : objectAt(offset, value.ref));
    }
    return objects.get(value.ref);
  }

  function objectAt(offset, expected) {
    if (!offset) throw new Unusual();
    const tokens = new Tokens(bytes, offset);
    const [number, , keyword, value] = [tokens.next(), tokens.next(), tokens.next(), tokens.next()];
    if (keyword !== 'obj' || number !== (expected ?? number)) throw new Unusual();
    if (value instanceof Map && tokens.next() === 'stream')
      value.streamAt = bytes.indexOf('\n', tokens.at) + 1;
    return value;
  }

  function unpack(ref, number) {
    const pack = resolve({ ref });
    if (!pack.offsets) {
      pack.data = streamOf(pack);
      const tokens = new Tokens(pack.data.subarray(0, get(pack, '/First')));
      pack.offsets = new Map();
      for (let packed; (packed = tokens.next()) !== undefined;)
        pack.offsets.set(packed, get(pack, '/First') + tokens.next());
    }
    if (!pack.offsets.has(number)) throw new Unusual();
    return new Tokens(pack.data, pack.offsets.get(number)).next();
  }

  function streamOf(stream) {
    const end = stream.streamAt + get(stream, '/Length');
    if (!(end > 0) || new Tokens(bytes, end).next() !== 'endstream') throw new Unusual();
    const filter = String(get(stream, '/Filter') ?? '');
    if (filter && filter !== '/FlateDecode') throw new Unusual();
    const stored = bytes.subarray(stream.streamAt, end);
    const data = filter ? inflateSync(stored, { maxOutputLength: MOST_ONE_STREAM }) : stored;
    allowance -= data.length;
    if (allowance < 0 || data.length > MOST_ONE_STREAM) throw new Unusual();
    const options = resolve([get(stream, '/DecodeParms')].flat()[0]);
    if (!(options instanceof Map && get(options, '/Predictor') > 1)) return data;
    return undoPrediction(data, get(options, '/Columns') ?? 1);
  }

  /** Sections are met newest first, so the first place given for an object stands. */
  function place(number, where) {
    if (!places.has(number)) places.set(number, where);
    if (places.size > MOST_OBJECTS) throw new Unusual();
  }

  function readTable(tokens) {
    for (let first; (first = tokens.next()) !== 'trailer';) {
      const count = tokens.next();
      if (!(count <= MOST_OBJECTS)) throw new Unusual();
      for (let i = 0; i < count; i++) {
        const [offset, , state] = [tokens.next(), tokens.next(), tokens.next()];
        place(first + i, state === 'n' ? { offset } : {});
      }
    }
    return tokens.next();
  }

  function readPackedTable(stream) {
    const data = streamOf(stream);
    const [kindBytes, placeBytes, restBytes] = stream.get('/W');
    const ranges = stream.get('/Index') ?? [0, stream.get('/Size')];
    for (let range = 0, at = 0; range < ranges.length; range += 2) {
      for (let i = 0; i < ranges[range + 1]; i++, at += kindBytes + placeBytes + restBytes) {
        const kind = data.readUIntBE(at, kindBytes);
        const where = data.readUIntBE(at + kindBytes, placeBytes);
        place(ranges[range] + i, kind === 2 ? { pack: where } : { offset: kind && where });
      }
    }
    return stream;
  }

  const trailers = new Map();
  let offset = new Tokens(bytes, bytes.lastIndexOf('startxref') + 'startxref'.length).next();
  while (offset !== undefined) {
    if (!(offset > 0) || trailers.has(offset)) throw new Unusual();
    const tokens = new Tokens(bytes, offset);
    const trailer =
      tokens.next() === 'xref' ? readTable(tokens) : readPackedTable(objectAt(offset));
    if (trailer.has('/Encrypt')) throw new Unusual();
    trailers.set(offset, trailer);
    offset = trailer.get('/Prev');
  }
  const [newest] = trailers.values();
  return { catalog: get(newest, '/Root'), get, resolve, streamOf };
}
