"""Messages to members, and their log."""
