import { AppError } from '../../AppError';
import type { Task } from '../../task';
import { checkStepFileEnd, createMalformedError, decodeStepString } from '../sxf/stepText';

interface StepReference {
  id: number;
}

/** An enumeration keeps its dots (`.T.`). A typed value such as `PARAMETER_VALUE(1.0)` is a list. `$` and `*` are null. */
type StepValue = number | string | null | StepReference | StepValue[];

const INSTANCES_PER_STEP = 1_000;
const MAX_PARSE_AMPLIFICATION = 10;
const STATEMENT_DELIMITER = /[;']|\/\*/g;
const INSTANCE_HEAD = /\s*#(\d+)\s*=\s*(\w*)/y;
/** Groups: reference, number, string, keyword before an opening parenthesis, other symbol. None for a comment. */
const TOKEN =
  /[\s,]*(?:#(\d+)|([-+]?\d+(?:\.\d*)?(?:E[-+]?\d+)?)(?=[\s,)/])|((?:'[^']*')+)|([A-Z_]\w*\s*|)\(|([);$*]|\.\w+\.)|\/\*[^]*?\*\/)/iy;

/** The attributes of one entity type in an instance. Getters throw AppError, naming the line, for a bad attribute. */
export class StepEntity {
  constructor(
    readonly id: number,
    readonly type: string,
    readonly values: StepValue[],
    private readonly graph: StepGraph,
  ) {}

  createError(): AppError {
    return this.graph.createError(this.id, `#${this.id} ${this.type}`);
  }

  getNumber(index: number): number {
    return this.toNumber(this.values[index]);
  }

  getNumberList(index: number): number[] {
    return this.getList(index).map((value) => this.toNumber(value));
  }

  getString(index: number): string {
    const value = this.values[index];
    if (typeof value !== 'string') throw this.createError();
    return value;
  }

  getList(index: number): StepValue[] {
    const value = this.values[index];
    if (!Array.isArray(value)) throw this.createError();
    return value;
  }

  /** The references in a list; other items are left out. */
  getIds(index: number): number[] {
    return this.getList(index)
      .filter(isReference)
      .map(({ id }) => id);
  }

  getId(index: number): number {
    const value = this.values[index];
    if (!isReference(value)) throw this.createError();
    return value.id;
  }

  getInstance(index: number): StepInstance {
    return this.resolveId(this.getId(index));
  }

  /** Follows a reference to a simple instance. */
  getEntity(index: number): StepEntity {
    return this.getInstance(index)[0];
  }

  resolveId(id: number): StepInstance {
    const instance = this.graph.parseInstance(id);
    if (!instance) throw this.graph.createError(this.id, `#${id}`);
    return instance;
  }

  private toNumber(value: StepValue | undefined): number {
    let item = value;
    while (Array.isArray(item)) item = item[0];
    if (typeof item !== 'number' || !Number.isFinite(item)) throw this.createError();
    return item;
  }
}

/** One entity for a simple instance, and several for a complex one; never none. */
export type StepInstance = StepEntity[];

function isReference(value: StepValue | undefined): value is StepReference {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function findEntity(instance: StepInstance, type: string): StepEntity | undefined {
  return instance.find((entity) => entity.type === type);
}

/** An ISO 10303-21 data section. It keeps only each instance's offset, and parses an instance when it is reached. */
export class StepGraph {
  private readonly offsetsById = new Map<number, number>();
  private parsedLength = 0;

  constructor(private readonly text: string) {}

  /** Indexes every instance, and returns the simple instances of `rootTypes` in file order. */
  *indexInstances(rootTypes: readonly string[]): Task<StepEntity[]> {
    const { text } = this;
    checkStepFileEnd(text);
    const rootIds: number[] = [];
    let statementStart = 0;
    for (let offset = 0; ;) {
      STATEMENT_DELIMITER.lastIndex = offset;
      if (!STATEMENT_DELIMITER.test(text)) break;
      offset = STATEMENT_DELIMITER.lastIndex;
      const delimiter = text[offset - 1];
      if (delimiter !== ';') {
        const terminator = delimiter === "'" ? "'" : '*/';
        const end = text.indexOf(terminator, offset);
        if (end === -1) throw createMalformedError(text, offset, terminator);
        const isLeadingComment = delimiter === '*' && !/\S/.test(text.slice(statementStart, offset - 2));
        offset = end + terminator.length;
        if (isLeadingComment) statementStart = offset;
        continue;
      }
      INSTANCE_HEAD.lastIndex = statementStart;
      const head = INSTANCE_HEAD.exec(text);
      statementStart = offset;
      if (!head) continue;
      const id = Number(head[1]);
      if (this.offsetsById.has(id)) throw createMalformedError(text, offset, `#${id}`);
      this.offsetsById.set(id, INSTANCE_HEAD.lastIndex - head[2].length);
      if (rootTypes.includes(head[2])) rootIds.push(id);
      if (this.offsetsById.size % INSTANCES_PER_STEP === 0) yield offset / text.length;
    }
    return rootIds.flatMap((id) => this.parseInstance(id) ?? []);
  }

  createError(id: number, value: string): AppError {
    return createMalformedError(this.text, this.offsetsById.get(id) ?? 0, value);
  }

  parseInstance(id: number): StepInstance | undefined {
    const start = this.offsetsById.get(id);
    if (start === undefined) return undefined;
    const entityDepth = this.text[start] === '(' ? 1 : 0;
    const instance: StepInstance = [];
    const parentLists: StepValue[][] = [];
    let list: StepValue[] = [];
    TOKEN.lastIndex = start;
    for (let match = TOKEN.exec(this.text); match; match = TOKEN.exec(this.text)) {
      if (match[1] !== undefined) list.push({ id: Number(match[1]) });
      else if (match[2] !== undefined) list.push(Number(match[2]));
      else if (match[3] !== undefined)
        list.push(match[3] === "' '" ? ' ' : decodeStepString(match[3].slice(1, -1)));
      else if (match[4] !== undefined) {
        const values: StepValue[] = [];
        if (parentLists.length === entityDepth)
          instance.push(new StepEntity(id, match[4].trim(), values, this));
        list.push(values);
        parentLists.push(list);
        list = values;
      } else if (match[5] === ')') {
        list = parentLists.pop() ?? list;
        if (parentLists.length > 0) continue;
        if (instance.length === 0) break;
        this.addParsedLength(TOKEN.lastIndex - start);
        return instance;
      } else if (match[5] === ';') break;
      else if (match[5] !== undefined) list.push(match[5].length === 1 ? null : match[5]);
    }
    throw this.createError(id, `#${id}`);
  }

  /** Keeps reading linear in the file's size, however often a file refers to one long instance. */
  private addParsedLength(length: number): void {
    this.parsedLength += length;
    if (this.parsedLength > MAX_PARSE_AMPLIFICATION * this.text.length)
      throw new AppError('sxf:tooManyReferences');
  }
}
