/* Fonts and color tokens for every page that the server renders. */

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Montserrat-Bold.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Roboto-Medium.ttf');
}

:root {
  --background: #ffffff;
  --surface: #f0f1f2;
  --header: #111315;
  --on-header: #ffffff;
  --text: #111315;
  --text-secondary: #5f666d;
  --primary: #111315;
  --on-primary: #ffffff;
  --link: #b93c0b;
  --error: #b3261e;
  --error-container: #fde7e5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1d20;
    --surface: #262a2e;
    --header: #0b0c0d;
    --text: #f4f5f6;
    --text-secondary: #a9b0b7;
    --primary: #f4f5f6;
    --on-primary: #111315;
    --link: #ff8a57;
    --error: #ffb4ab;
    --error-container: #4a1c18;
  }
}
