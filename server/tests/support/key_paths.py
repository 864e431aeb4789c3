"""Listing and replacing the leaves of a nested request."""

from copy import deepcopy
from functools import reduce
from operator import getitem


def list_fields(value, key_path=()):
    """Return the key path and the value of every leaf of `value`."""
    if not isinstance(value, dict | list):
        return [(key_path, value)]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [field for key, item in items for field in list_fields(item, (*key_path, key))]


def format_key_path(key_path):
    return ".".join(map(str, key_path))


def replace_field(request, key_path, value):
    request = deepcopy(request)
    reduce(getitem, key_path[:-1], request)[key_path[-1]] = value
    return request
