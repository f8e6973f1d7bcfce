export async function shareText(text) {
    if (!navigator.share) return false;
    // Closing the sheet rejects too, and isn't a failure.
    return navigator.share({ text }).then(
        () => true,
        (error) => error.name === "AbortError",
    );
}
