"""What a branch offers: spaces, offerings and their dated occurrences."""
