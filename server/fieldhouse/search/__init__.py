"""Lists and searches classes, programs and events, with their availability. It only reads."""
