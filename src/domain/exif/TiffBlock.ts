import { strFromU8, strToU8 } from 'fflate';
import { concatBytes } from '../bytes';
import { FIELD_TYPES } from './tags';

// TIFF 6.0, section 2.
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
const ROOT_POINTER_OFFSET = 4;
const LITTLE_ENDIAN_SIGNATURE = 0x49492a00;
const BIG_ENDIAN_SIGNATURE = 0x4d4d002a;

/** Indexed by field type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

/** A rational is two consecutive `integers`. */
export interface TiffField {
  tag: number;
  type: number;
  integers: readonly number[];
}

interface TiffEntry {
  tag: number;
  type: number;
  entryOffset: number;
  valueOffset: number;
  /** Zero for an unknown type, and for a value outside the block. */
  byteCount: number;
}

export interface TiffDirectory {
  /** Zero for a directory that does not exist. */
  offset: number;
  entries: TiffEntry[];
}

export function buildTextField(tag: number, text: string): TiffField {
  return { tag, type: FIELD_TYPES.ascii, integers: [...strToU8(text), 0] };
}

export function findEntry({ entries }: TiffDirectory, tag: number): TiffEntry | undefined {
  return entries.find((entry) => entry.tag === tag);
}

function getIntegerBytes(type: number): number {
  return Math.min(4, VALUE_BYTES[type]);
}

function getLinkOffset({ offset, entries }: TiffDirectory): number {
  return offset + 2 + entries.length * ENTRY_BYTES;
}

/**
 * Reads and edits a copy of the TIFF structure in an EXIF segment. A MakerNote holds offsets that only its vendor
 * can relocate, so no existing value ever moves: an edit patches in place or appends. Damaged parts read as absent.
 */
export class TiffBlock {
  private constructor(
    public bytes: Uint8Array,
    private readonly isLittleEndian: boolean,
  ) {}

  static parseBytes(bytes: Uint8Array): TiffBlock | undefined {
    if (bytes.length < HEADER_BYTES) return undefined;
    const signature = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
    if (signature !== LITTLE_ENDIAN_SIGNATURE && signature !== BIG_ENDIAN_SIGNATURE) return undefined;
    return new TiffBlock(new Uint8Array(bytes), signature === LITTLE_ENDIAN_SIGNATURE);
  }

  static createEmpty(): TiffBlock {
    const block = new TiffBlock(new Uint8Array(HEADER_BYTES), false);
    block.writeInteger(0, 4, BIG_ENDIAN_SIGNATURE);
    return block;
  }

  readRootDirectory(): TiffDirectory {
    return this.readDirectory(this.readInteger(ROOT_POINTER_OFFSET, 4));
  }

  /** The directory that `pointerTag` of the root directory refers to. */
  readSubdirectory(pointerTag: number): TiffDirectory {
    return this.readDirectory(this.readNumber(this.readRootDirectory(), pointerTag) ?? 0);
  }

  readThumbnailDirectory(): TiffDirectory {
    const root = this.readRootDirectory();
    const offset = this.readLink(root);
    return this.readDirectory(offset === root.offset ? 0 : offset);
  }

  readNumbers(directory: TiffDirectory, tag: number): number[] {
    const entry = findEntry(directory, tag);
    if (!entry?.byteCount) return [];
    const { type, valueOffset, byteCount } = entry;
    const isRational = type === FIELD_TYPES.rational || type === FIELD_TYPES.signedRational;
    return Array.from({ length: byteCount / VALUE_BYTES[type] }, (_, index) => {
      const offset = valueOffset + index * VALUE_BYTES[type];
      return (
        this.readInteger(offset, getIntegerBytes(type)) / (isRational ? this.readInteger(offset + 4, 4) : 1)
      );
    });
  }

  readNumber(directory: TiffDirectory, tag: number): number | undefined {
    const [value] = this.readNumbers(directory, tag);
    return Number.isFinite(value) ? value : undefined;
  }

  readText(directory: TiffDirectory, tag: number): string | undefined {
    const entry = findEntry(directory, tag);
    if (entry?.type !== FIELD_TYPES.ascii) return undefined;
    const text = strFromU8(this.bytes.subarray(entry.valueOffset, entry.valueOffset + entry.byteCount), true);
    return text.split('\0')[0].trim() || undefined;
  }

  /** Changes an existing integer tag. Does nothing if the directory lacks it. */
  patchInteger(directory: TiffDirectory, tag: number, value: number): void {
    for (const { type, entryOffset, valueOffset, byteCount } of directory.entries.filter(
      (entry) => entry.tag === tag,
    )) {
      if (byteCount === 0) continue;
      this.writeInteger(valueOffset, getIntegerBytes(type), value);
      // Some editors write a dimension as two shorts.
      if (byteCount <= INLINE_VALUE_BYTES) this.writeInteger(entryOffset + 4, 4, 1);
    }
  }

  setRootFields(fields: TiffField[]): void {
    this.writeInteger(ROOT_POINTER_OFFSET, 4, this.appendDirectory(fields, this.readRootDirectory()));
  }

  /** Appends a directory of `fields` and the other entries of `base`, and returns its offset. */
  appendDirectory(fields: TiffField[], base: TiffDirectory = { offset: 0, entries: [] }): number {
    const entriesByTag = new Map<number, Uint8Array>([
      ...base.entries.map(
        ({ tag, entryOffset }) => [tag, this.bytes.slice(entryOffset, entryOffset + ENTRY_BYTES)] as const,
      ),
      ...fields.map((field) => [field.tag, this.encodeEntry(field)] as const),
    ]);
    const entries = [...entriesByTag].sort(([left], [right]) => left - right).map(([, entry]) => entry);
    const link = this.encodeIntegers([this.readLink(base)], 4);
    return this.appendBytes(concatBytes([this.encodeIntegers([entries.length], 2), ...entries, link]));
  }

  /** Returns the offset, which is even as TIFF requires. */
  appendBytes(bytes: Uint8Array): number {
    this.bytes = concatBytes([this.bytes, new Uint8Array(this.bytes.length % 2), bytes]);
    return this.bytes.length - bytes.length;
  }

  unlinkThumbnailDirectory(): void {
    const root = this.readRootDirectory();
    if (root.offset > 0) this.writeInteger(getLinkOffset(root), 4, 0);
  }

  private readLink(directory: TiffDirectory): number {
    return directory.offset > 0 ? this.readInteger(getLinkOffset(directory), 4) : 0;
  }

  private readDirectory(offset: number): TiffDirectory {
    const capacity = Math.floor((this.bytes.length - offset - 2) / ENTRY_BYTES);
    if (!Number.isInteger(offset) || offset < HEADER_BYTES || capacity < 0) return { offset: 0, entries: [] };
    const length = Math.min(capacity, this.readInteger(offset, 2));
    return {
      offset,
      entries: Array.from({ length }, (_, index) => this.readEntry(offset + 2 + index * ENTRY_BYTES)),
    };
  }

  private readEntry(entryOffset: number): TiffEntry {
    const type = this.readInteger(entryOffset + 2, 2);
    const byteCount = (VALUE_BYTES[type] ?? 0) * this.readInteger(entryOffset + 4, 4);
    const valueOffset =
      byteCount > INLINE_VALUE_BYTES ? this.readInteger(entryOffset + 8, 4) : entryOffset + 8;
    const isInside = valueOffset + byteCount <= this.bytes.length;
    return {
      tag: this.readInteger(entryOffset, 2),
      type,
      entryOffset,
      valueOffset,
      byteCount: isInside ? byteCount : 0,
    };
  }

  /** Appends a value that does not fit in the entry. */
  private encodeEntry({ tag, type, integers }: TiffField): Uint8Array {
    const value = this.encodeIntegers(integers, getIntegerBytes(type));
    const entry = new Uint8Array(ENTRY_BYTES);
    entry.set(this.encodeIntegers([tag, type], 2));
    entry.set(this.encodeIntegers([value.length / VALUE_BYTES[type]], 4), 4);
    entry.set(
      value.length > INLINE_VALUE_BYTES ? this.encodeIntegers([this.appendBytes(value)], 4) : value,
      8,
    );
    return entry;
  }

  private encodeIntegers(integers: readonly number[], byteCount: number): Uint8Array {
    const target = new Uint8Array(integers.length * byteCount);
    integers.forEach((value, index) => this.writeInteger(index * byteCount, byteCount, value, target));
    return target;
  }

  /** Bytes outside the block read as zero. */
  private readInteger(offset: number, byteCount: number): number {
    let value = 0;
    for (let index = 0; index < byteCount; index += 1) {
      value = value * 256 + (this.bytes[offset + (this.isLittleEndian ? byteCount - 1 - index : index)] ?? 0);
    }
    return value;
  }

  private writeInteger(offset: number, byteCount: number, value: number, target = this.bytes): void {
    for (let index = 0; index < byteCount; index += 1) {
      target[offset + (this.isLittleEndian ? index : byteCount - 1 - index)] = (value >>> (8 * index)) & 0xff;
    }
  }
}
