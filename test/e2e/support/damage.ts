/** Ends the app, and zeroes one page of its database or, given none, empties it. */
export async function damageDatabase(page, pageNumber?) {
  await page.goto('/site/privacy.html');
  await page.evaluate(async (number) => {
    // The browser's SQLite keeps each file in a pool, behind one page that holds its name.
    const PAGE = 4096;
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if (!(await (await handle.getFile()).slice(0, 512).text()).includes('wholepack.db\0')) {
        continue;
      }
      let stream;
      // The file is locked until the page before has let go.
      while (!stream) {
        stream = await handle.createWritable({ keepExistingData: true }).catch(() => {});
      }
      if (number) {
        await stream.write({ type: 'write', position: number * PAGE, data: new Uint8Array(PAGE) });
      } else await stream.truncate(PAGE);
      await stream.close();
    }
  }, pageNumber);
}
