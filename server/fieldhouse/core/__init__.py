"""Infrastructure that every domain uses and that imports no domain."""
