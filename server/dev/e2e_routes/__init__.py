"""Routes that set up end-to-end tests. Each module's `router` is mounted under /dev."""
