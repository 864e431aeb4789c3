"""What the worker records about its jobs, for the back office's status page."""
