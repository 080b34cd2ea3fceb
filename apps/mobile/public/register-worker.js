// A file of its own, because the server's content security policy allows no inline script.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
