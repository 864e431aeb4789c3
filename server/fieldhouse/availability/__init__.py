"""When a branch is open, which of its spaces are free, and how busy it usually is."""
