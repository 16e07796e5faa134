<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; script-src 'none'" />
    <meta name="color-scheme" content="light dark" />
    <title>Welcome to Wholepack</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <main class="welcome">
      <header>
        <img src="mark.svg" alt="" width="88" height="88" />
        <h1>Wholepack</h1>
        <p class="lead">Know what the whole job costs before you buy.</p>
      </header>
      <section class="card" aria-labelledby="example">
        <h2 id="example" class="caption">You need 25.3&nbsp;kg of tile adhesive</h2>
        <div class="quote">
          <p class="spread"><b>5&nbsp;kg for €8.00</b> <strong>€48.00</strong></p>
          <div class="bar small" aria-hidden="true">
            <i></i> <i></i> <i></i> <i></i> <i></i> <i></i>
          </div>
          <p class="spread">
            <span class="caption">6 packs · 4.7&nbsp;kg over</span>
            <span class="badge accent">Lowest project cost</span>
          </p>
        </div>
        <div class="quote">
          <p class="spread"><b>20&nbsp;kg for €30.00</b> <strong>€60.00</strong></p>
          <div class="bar large" aria-hidden="true"><i></i> <i></i></div>
          <p class="spread">
            <span class="caption">2 packs · 14.7&nbsp;kg over</span>
            <span class="badge info">Lowest unit price</span>
          </p>
        </div>
      </section>
      <footer>
        <p><b>Cheaper per kilo can be dearer for the job.</b></p>
        <p class="caption">No account. Your projects stay on your phone.</p>
      </footer>
    </main>
  </body>
</html>
