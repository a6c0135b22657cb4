const INITIAL_CAPACITY = 8192;

function copyInto<Values extends Int32Array | Float64Array>(target: Values, source: Values): Values {
  target.set(source);
  return target;
}

/** Of the numeric group codes, those of geometry, flags, counts, the extrusion and the true colour. */
export function isNumberCode(code: number): boolean {
  return code < 100 ? code >= 10 : (code >= 210 && code <= 230) || code === 420;
}

/** Consecutive groups of a DXF text, in parallel arrays. A group is a line with a code and a line with a value. */
export class GroupBuffer {
  count = 0;
  codes = new Int32Array(INITIAL_CAPACITY);
  valueStarts = new Int32Array(INITIAL_CAPACITY);
  /** The offset of the line feed after the value, or the length of the text. */
  valueEnds = new Int32Array(INITIAL_CAPACITY);
  /** `parseNumberField` of the value where `isNumberCode` holds, and NaN elsewhere. */
  numbers = new Float64Array(INITIAL_CAPACITY);

  /** Ensures capacity for `groupCount` more groups. It can replace the arrays. */
  reserveGroups(groupCount: number): void {
    if (this.count + groupCount <= this.codes.length) return;
    const capacity = (this.count + groupCount) * 2;
    this.codes = copyInto(new Int32Array(capacity), this.codes);
    this.valueStarts = copyInto(new Int32Array(capacity), this.valueStarts);
    this.valueEnds = copyInto(new Int32Array(capacity), this.valueEnds);
    this.numbers = copyInto(new Float64Array(capacity), this.numbers);
  }

  /** Removes the first `groupCount` groups. */
  discardGroups(groupCount: number): void {
    if (groupCount === 0) return;
    for (const values of [this.codes, this.valueStarts, this.valueEnds, this.numbers])
      values.copyWithin(0, groupCount, this.count);
    this.count -= groupCount;
  }
}
