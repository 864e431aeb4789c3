"""Removal of location and other metadata from images."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import ExifTags, Image, ImageOps

from fieldhouse.core.file_limits import (
    MAX_IMAGE_MEGAPIXELS,
    ImageTooLargeError,
    UnsupportedFileError,
)
from fieldhouse.core.i18n import _
from fieldhouse.uploads.models import MediaType

JPEG_QUALITY = 88
PNG_COMPRESSION_LEVEL = 3
EXIF_ORIENTATIONS = range(1, 9)
# A JPEG is decoded at 1/2, 1/4 or 1/8 scale when both sides then keep this many pixels.
MIN_SCALED_SIDE = 2000

# One thread, so that a process holds one decoded image however many uploads are in flight.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


def _decode_image(source: IO[bytes], media_type: MediaType) -> Image.Image:
    try:
        image = Image.open(source, formats=[media_type.name])
        if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
            raise ImageTooLargeError
        image.draft(None, (MIN_SCALED_SIDE, MIN_SCALED_SIDE))
        image.load()
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except (OSError, SyntaxError, ValueError):
        raise UnsupportedFileError(
            "damaged_image", _("That photo is damaged and can't be opened. Try another one.")
        ) from None
    return image


def _extract_orientation(image: Image.Image) -> Image.Exif:
    """Return EXIF data with only the orientation of `image`, or none if its own is damaged."""
    exif = Image.Exif()
    with suppress(LookupError, SyntaxError, ValueError, struct.error):
        orientation = image.getexif()[ExifTags.Base.Orientation]
        if orientation in EXIF_ORIENTATIONS:
            exif[ExifTags.Base.Orientation] = int(orientation)
    return exif


def _reencode_image(source: IO[bytes], destination: IO[bytes], media_type: MediaType) -> None:
    image = _decode_image(source, media_type)
    # Pillow would copy a comment from `info` into the new file.
    image.info.pop("comment", None)
    image.save(
        destination,
        media_type.name,
        exif=_extract_orientation(image),
        icc_profile=image.info.get("icc_profile"),
        quality=JPEG_QUALITY,
        compress_level=PNG_COMPRESSION_LEVEL,
    )


async def strip_metadata(source: IO[bytes], destination: IO[bytes], media_type: MediaType) -> None:
    """Write only the pixels, color profile and orientation of `source` to `destination`."""
    await asyncio.get_running_loop().run_in_executor(
        _executor, _reencode_image, source, destination, media_type
    )


def _encode_square_thumbnail(path: Path, side_pixels: int) -> bytes:
    size = (side_pixels, side_pixels)
    with Image.open(path) as image:
        image.draft(None, size)
        square = ImageOps.fit(ImageOps.exif_transpose(image).convert("RGBA"), size)
    thumbnail = Image.new("RGB", size, "white")
    thumbnail.paste(square, mask=square)
    output = BytesIO()
    thumbnail.save(output, "JPEG", optimize=True)
    return output.getvalue()


async def create_square_thumbnail(path: Path, side_pixels: int) -> bytes:
    """Return the upright center of the stored image at `path` as a JPEG."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _encode_square_thumbnail, path, side_pixels
    )
