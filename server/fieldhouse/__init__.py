"""The Fieldhouse server: API, sign-in service, background jobs and back office."""
