const SQLITE_DEFAULT_MAX_PAGE_COUNT = 0xfffffffe

/** Makes every write that would grow the database fail with SQLITE_FULL. Resolves to the function that undoes this. */
export async function fillDatabaseStorage({ database }) {
  const setMaxPageCount = count => database.read(session => session.selectRows(`PRAGMA max_page_count = ${count}`))
  // SQLite raises this limit to the current page count.
  await setMaxPageCount(1)
  return () => setMaxPageCount(SQLITE_DEFAULT_MAX_PAGE_COUNT)
}
