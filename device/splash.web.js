/** The splash is part of public/index.html, so it shows before the script arrives. */
export function hideSplash() {
    document.getElementById("splash")?.remove();
}
