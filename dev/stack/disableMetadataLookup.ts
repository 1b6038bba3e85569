// Stops Google's auth library from looking for a cloud metadata server. Import it before firebase-admin.
process.env.METADATA_SERVER_DETECTION = 'none';
