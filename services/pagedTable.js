import { decode, encode, listKeys, readText, removeKeys, setAside, writeText } from './storage';

// At three bytes a character, the largest page stays far below Android's 2 MB read limit.
const MAX_PAGE_CHARS = 64_000;
const FRESH_PAGE_CHARS = 32_000;
// A younger page that nothing points to may be another browser tab's change, half written.
const STRAY_PAGE_AGE_MS = 60_000;

const pageOf = (key, rows) => ({ key, rows: new Map(rows.map((row) => [row.id, row])) });
const textOf = (page, more) => encode({ rows: [...page.rows.values()], more });
const isKeyList = (value) => Array.isArray(value) && value.every((key) => typeof key === 'string');

function splitRows(rows) {
  const groups = [];
  let size = Infinity;
  for (const row of rows.values()) {
    if (size >= FRESH_PAGE_CHARS) {
      groups.push([]);
      size = 0;
    }
    groups.at(-1).push(row);
    size += JSON.stringify(row).length;
  }
  return groups;
}

/**
 * A table of rows stored under `name`, continued in further keys that the first page lists.
 * A change within one page overwrites it. A wider change writes its pages under new keys and
 * takes effect with the single write of the first page, so a stop at any point loses nothing.
 * Calls must not overlap.
 */
export function createPagedTable(name, isRow) {
  let pages = [pageOf(name, [])];
  let pageIndexById = new Map();
  let exists = false;
  let keySerial = 0;
  // A write that reported failure may still have landed, so the next save repeats that page.
  const pagesInDoubt = new Set();

  const freshKey = () => `${name}.${Date.now()}.${keySerial++}`;
  const isOld = (key) => Math.abs(Date.now() - Number(key.split('.')[1])) > STRAY_PAGE_AGE_MS;
  const continuationOf = (allPages) => allPages.slice(1).map((page) => page.key);
  const discard = (keys) => removeKeys(keys).catch(() => {}); // The next launch sweeps leftovers.

  function adopt(newPages) {
    pages = newPages;
    pageIndexById = new Map();
    pages.forEach((page, index) => page.rows.forEach((_, id) => pageIndexById.set(id, index)));
  }

  async function readPage(key) {
    const text = await readText(key);
    const content = decode(text);
    const stored = Array.isArray(content?.rows) ? content.rows : null;
    const rows = stored?.filter(isRow) ?? [];
    return { key, text, rows, more: content?.more, whole: rows.length === stored?.length };
  }

  /** Keeps the damaged pages aside and writes the table afresh from every row that can be read. */
  async function salvage(read) {
    for (const page of read) if (!page.whole) await setAside(page.key, page.text ?? '');
    const newest = new Map();
    for (const row of read.flatMap((page) => page.rows)) {
      if (!(newest.get(row.id)?.updatedAt > row.updatedAt)) newest.set(row.id, row);
    }
    adopt([pageOf(name, [])]);
    pagesInDoubt.add(0);
    await save([...newest.values()]);
    await discard(continuationOf(read));
  }

  /** Throws, and changes nothing, if the store cannot be read or a newer version wrote it. */
  async function load() {
    const [first, storedKeys] = await Promise.all([readPage(name), listKeys(`${name}.`)]);
    pagesInDoubt.clear();
    exists = first.text !== null || storedKeys.length > 0;
    if (!exists) return adopt([pageOf(name, [])]);

    const listed = isKeyList(first.more) ? first.more : storedKeys;
    const read = [first, ...(await Promise.all(listed.map(readPage)))];
    if (!read.every((page) => page.whole)) return salvage(read);
    adopt(read.map((page) => pageOf(page.key, page.rows)));
    const inUse = new Set(listed);
    await discard(storedKeys.filter((key) => !inUse.has(key) && isOld(key)));
  }

  function draftPages(rows) {
    const drafts = new Map();
    const draftAt = (index) => {
      if (!drafts.has(index)) {
        drafts.set(index, { key: pages[index].key, rows: new Map(pages[index].rows) });
      }
      return drafts.get(index);
    };
    pagesInDoubt.forEach(draftAt);
    for (const row of rows) {
      draftAt(pageIndexById.get(row.id) ?? pages.length - 1).rows.set(row.id, row);
    }
    return drafts;
  }

  async function overwrite(index, text) {
    pagesInDoubt.add(index);
    await writeText(pages[index].key, text);
    pagesInDoubt.clear();
  }

  /** A changed page under a new key, with its text; as several, if it has outgrown the limit. */
  function rewrite({ rows }) {
    const text = textOf({ rows });
    if (text.length <= MAX_PAGE_CHARS) return [{ page: { key: freshKey(), rows }, text }];
    return splitRows(rows).map((group) => ({ page: pageOf(freshKey(), group) }));
  }

  async function replacePages(drafts) {
    const written = pages.flatMap((page, index) =>
      drafts.has(index) ? rewrite(drafts.get(index)) : [{ page }]
    );
    const next = written.map(({ page }) => page);
    next[0].key = name;
    const kept = new Set(pages);
    const fresh = written.slice(1).filter(({ page }) => !kept.has(page));

    // With a first page always there, pages without one can only mean damage.
    if (!exists) await writeText(name, textOf(pages[0], []));
    try {
      for (const { page, text } of fresh) await writeText(page.key, text ?? textOf(page));
    } catch (error) {
      await discard(fresh.map(({ page }) => page.key));
      throw error;
    }
    await overwrite(0, textOf(next[0], continuationOf(next)));
    const replaced = pages.filter((_, index) => index > 0 && drafts.has(index));
    adopt(next);
    await discard(replaced.map((page) => page.key));
  }

  /** Adds or replaces rows: all of them, or none if it throws. */
  async function save(rows) {
    const drafts = draftPages(rows);
    const [index, draft] = [...drafts][0];
    const text =
      drafts.size === 1 && textOf(draft, index === 0 ? continuationOf(pages) : undefined);
    if (text && text.length <= MAX_PAGE_CHARS) {
      await overwrite(index, text);
      pages[index] = draft;
      for (const row of rows) pageIndexById.set(row.id, index);
    } else {
      await replacePages(drafts);
    }
    exists = true;
  }

  /** The rows as last saved, by id. */
  function savedRows() {
    const rows = new Map();
    for (const page of pages) page.rows.forEach((row, id) => rows.set(id, row));
    return rows;
  }

  return { load, save, savedRows };
}
