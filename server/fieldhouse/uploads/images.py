"""Removal of location and other metadata from images, and their thumbnails."""

import asyncio
import math
import struct
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from io import BytesIO
from pathlib import Path
from typing import IO
from uuid import uuid4

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from fieldhouse.core.file_limits import (
    MAX_IMAGE_MEGAPIXELS,
    ImageTooLargeError,
    UnsupportedFileError,
    is_storage_full,
)
from fieldhouse.core.i18n import _
from fieldhouse.uploads.models import MediaType

JPEG_QUALITY = 88
PNG_COMPRESSION_LEVEL = 3
EXIF_ORIENTATIONS = range(1, 9)
SIDEWAYS_ORIENTATIONS = range(5, 9)
# A JPEG is decoded at 1/2, 1/4 or 1/8 scale when it then keeps this many pixels.
MIN_SCALED_PIXEL_COUNT = 5_000_000
# At any scale, the decoder of a progressive JPEG holds two bytes for each sample of the file. This
# allows the largest image with 4:2:0 chroma subsampling, which has 1.5 samples a pixel.
MAX_PROGRESSIVE_MEGASAMPLES = MAX_IMAGE_MEGAPIXELS * 1.5

# One thread, so that a process holds one decoded image however many uploads are in flight.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


def _get_megapixel_limit(image: Image.Image) -> int:
    if not isinstance(image, JpegImageFile) or not image.info.get("progressive"):
        return MAX_IMAGE_MEGAPIXELS
    sample_counts = [horizontal * vertical for _id, horizontal, vertical, _table in image.layer]
    samples_per_pixel = max(sum(sample_counts) / max([*sample_counts, 1]), 1.5)
    return int(MAX_PROGRESSIVE_MEGASAMPLES / samples_per_pixel)


def _decode_image(source: IO[bytes], media_type: MediaType) -> Image.Image:
    try:
        image = Image.open(source, formats=[media_type.name])
        pixel_count = image.width * image.height
        megapixel_limit = _get_megapixel_limit(image)
        if pixel_count > megapixel_limit * 1_000_000:
            raise ImageTooLargeError(megapixel_limit)
        scale = math.sqrt(MIN_SCALED_PIXEL_COUNT / pixel_count)
        image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
        image.load()
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except (OSError, SyntaxError, ValueError) as error:
        # Pillow asks for the descriptor of `source`, which writes a spooled file to disk.
        if is_storage_full(error):
            raise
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


def _sample_center(path: Path, width: int, height: int) -> Image.Image:
    """Return the center of the stored image, with the given size once it is turned upright."""
    with closing(Image.open(path)) as image:
        if image.getexif().get(ExifTags.Base.Orientation) in SIDEWAYS_ORIENTATIONS:
            width, height = height, width
        image.draft(None, (width, height))
        # Every other filter first copies a whole image that has transparency.
        return ImageOps.fit(image, (width, height), Image.Resampling.NEAREST)


def _encode_thumbnail(path: Path, width: int, height: int) -> bytes:
    sample = _sample_center(path, 2 * width, 2 * height)
    center = ImageOps.exif_transpose(sample).convert("RGBA").reduce(2)
    thumbnail = Image.new("RGB", (width, height), "white")
    thumbnail.paste(center, mask=center)
    # A grayscale or CMYK profile does not describe the converted pixels.
    icc_profile = sample.info.get("icc_profile") if sample.mode in ("RGB", "RGBA") else None
    output = BytesIO()
    thumbnail.save(output, "JPEG", optimize=True, icc_profile=icc_profile)
    return output.getvalue()


async def create_thumbnail(path: Path, width: int, height: int) -> bytes:
    """Return the upright center of the stored image at `path` as a JPEG."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _encode_thumbnail, path, width, height
    )


def _write_missing_thumbnail(path: Path, destination: Path, width: int, height: int) -> None:
    # An earlier task in the executor's queue can have written it.
    if destination.exists():
        return
    partial_path = destination.with_suffix(f".{uuid4().hex}.partial")
    try:
        partial_path.write_bytes(_encode_thumbnail(path, width, height))
        partial_path.replace(destination)
    finally:
        partial_path.unlink(missing_ok=True)


async def store_thumbnail(path: Path, destination: Path, width: int, height: int) -> None:
    """Write the thumbnail of `path` to `destination` atomically, unless that file exists."""
    await asyncio.get_running_loop().run_in_executor(
        _executor, _write_missing_thumbnail, path, destination, width, height
    )
