"""The counts on the staff tiles of Home."""
