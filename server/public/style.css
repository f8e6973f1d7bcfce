/* The booking and payment pages. The colours are those of theme/colors.js. */
@font-face {
    font-family: Montserrat;
    font-weight: 600;
    font-display: swap;
    src: url(/paginas/montserrat.woff2) format("woff2");
}
:root {
    --coral: #f79489;
    --light: #faaea5;
    --blush: #feefed;
    --brown: #8b2e0b;
    --text: #363636;
    --quiet: #5f5f5f;
    --line: #a8837d;
}
* {
    box-sizing: border-box;
    margin: 0;
}
[hidden],
h2:empty,
p:empty:not([role]) {
    display: none !important;
}
body {
    font:
        600 1rem/1.4 Montserrat,
        system-ui,
        sans-serif;
    color: var(--text);
    overflow-wrap: anywhere;
}
header {
    padding: 28px 20px 68px;
    text-align: center;
    background:
        radial-gradient(circle at 8% 10%, #fff3 70px, #0000 71px),
        radial-gradient(circle at 95% 70%, #fff3 90px, #0000 91px),
        linear-gradient(var(--coral), var(--light));
}
h1 {
    font-size: 1.6rem;
    font-weight: 600;
    line-height: 1.2;
}
h2 {
    font-size: 1.25rem;
    font-weight: 600;
    color: var(--brown);
    text-align: center;
    outline: none;
}
main,
form,
.stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 18px;
}
main {
    max-width: 480px;
    margin: -44px auto 0;
    padding: 30px 20px;
    border-radius: 44px 44px 0 0;
    background: #fff;
}
fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
}
legend,
label[for] {
    display: block;
    margin-bottom: 6px;
    padding: 0;
    color: var(--brown);
}
.stack {
    gap: 8px;
}
.strip {
    display: flex;
    gap: 8px;
    padding: 4px;
    margin: -4px;
    overflow-x: auto;
}
.strip .choice {
    flex: 0 0 auto;
    min-width: 68px;
}
.grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(4.5rem, 1fr));
    gap: 8px;
}
.choice {
    position: relative;
    display: block;
    text-align: center;
}
.choice input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
}
.choice span {
    display: block;
    min-height: 44px;
    padding: 10px;
    border: 1px solid #f0dcd9;
    border-radius: 22px;
    background: var(--blush);
}
.stack .choice span {
    padding: 10px 16px;
    border-radius: 10px;
    text-align: left;
}
.choice small {
    display: block;
}
.choice :checked + span {
    border-color: var(--brown);
    background: var(--coral);
}
.choice :focus-visible + span,
:focus-visible {
    outline: 2px solid var(--brown);
    outline-offset: 2px;
}
h2:focus-visible {
    outline: none;
}
input[id],
button {
    width: 100%;
    min-height: 50px;
    padding: 0 20px;
    border-radius: 25px;
    font: inherit;
    color: inherit;
}
input[id] {
    border: 1px solid var(--line);
    background: #fffbfb;
}
button {
    border: 0;
    background: var(--coral);
    box-shadow: 0 2px 6px #0003;
    cursor: pointer;
}
button:active,
button:disabled {
    opacity: 0.7;
}
.hint,
.error {
    font-size: 0.875rem;
    color: var(--quiet);
}
.error {
    color: #b3261e;
}
.error:not(:empty) {
    margin-top: 6px;
}
.summary {
    padding: 12px 16px;
    border-radius: 10px;
    background: var(--blush);
}
#reply {
    margin: 8px 0;
}
#wait,
#retry {
    margin-top: 8px;
}
#form-error:empty {
    position: absolute;
}
.centered {
    text-align: center;
}
#qr {
    width: 240px;
    height: 240px;
    margin: auto;
}
#code {
    padding: 12px;
    border-radius: 10px;
    background: var(--blush);
    font: 0.75rem monospace;
    user-select: all;
}
.absent {
    display: none !important;
}
.lines {
    white-space: pre-line;
}
.first,
.second {
    display: grid;
    place-items: center;
    min-height: 50px;
    border: 1px solid var(--line);
    border-radius: 25px;
    background: #fff;
    box-shadow: none;
    color: var(--brown);
    text-decoration: none;
}

.first {
    border-color: #2e7d4f;
    background: #dcf8c6;
    color: #14532d;
}

.full span {
    border-style: dashed;
    background: #fff;
}
.full small {
    text-decoration: line-through;
}
