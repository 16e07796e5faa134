<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; script-src 'none'" />
    <meta name="color-scheme" content="light dark" />
    <title>Wholepack privacy policy</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <main>
      <header class="card hero">
        <p>Wholepack privacy policy</p>
        <h1>Wholepack collects nothing</h1>
        <p>It has no account, no advertising, no analytics and no crash reports.</p>
      </header>
      <section class="card">
        <h2>What is stored, and where</h2>
        <p>
          Your projects, materials, quotes, purchases, photos and receipts are kept in the app’s own
          storage on your device. They are left out of the phone’s cloud backup. Uninstalling the
          app erases them.
        </p>
        <p>
          When you restore a backup, the data from before it is kept on the device as a snapshot,
          with its photos, so that you can recover it. The next restore replaces that snapshot.
          Damaged data that you set aside is kept until you delete it, and a form that you have
          changed until you save or discard it.
        </p>
      </section>
      <section class="card">
        <h2>Camera and photos</h2>
        <p>
          The app opens the camera or your photo library only when you ask, and sees only the
          pictures that you take or choose. It stores a copy with no location data.
        </p>
        <p></p>
      </section>
      <section class="card">
        <h2>Backup files</h2>
        <p>
          A backup is made only when you export or share one, and goes only where you send it. It
          holds all your projects and photos, and <b>it is not encrypted</b>: anyone who has the
          file can read it. A list to buy that you share also goes only where you send it.
        </p>
      </section>
      <section class="card">
        <h2>Network use</h2>
        <p>
          Loading this page and the welcome page is the app’s only use of the network. They have no
          scripts and set no cookies, and nothing from your projects is sent. As with any web page,
          the server that hosts them sees your IP address and the kind of device that asked.
        </p>
      </section>
    </main>
  </body>
</html>
