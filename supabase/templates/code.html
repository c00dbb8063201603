<div
  style="
    font-family: system-ui, sans-serif;
    color: #111827;
    max-width: 420px;
    margin: 0 auto;
    padding: 32px 24px;
    text-align: center;
  "
>
  <p style="color: #047857; font-weight: 700; letter-spacing: 1px">IRIE DO</p>
  <p style="font-size: 17px">Enter this code in the app:</p>
  <p style="font: 600 36px monospace; letter-spacing: 6px">{{ .Token }}</p>
  <p style="color: #59636e">If you didn't ask for it, you can ignore this email.</p>
</div>
