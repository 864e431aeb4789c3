"""Programs, classes, events, sessions, forms and spaces."""
