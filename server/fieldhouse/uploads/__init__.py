"""Uploaded photos and PDFs."""
