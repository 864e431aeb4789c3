"""The data that the app keeps current, read in one request."""
