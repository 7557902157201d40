"""Re-encoding of uploaded images. An upload is never stored or served as it arrived."""

import struct
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from cemre.core.errors import ApiError
from cemre.core.language import LocalizedText

IMAGE_MEDIA_TYPE = "image/jpeg"
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_BYTES = 6 * 1024 * 1024
MAX_IMAGE_PIXELS = 25_000_000
JPEG_QUALITY = 82


class ImageTooLargeError(ApiError):
    status = 413
    code = "image_too_large"
    detail = LocalizedText(
        tr="Fotoğraf çok büyük. En çok 6 MB ve 25 megapiksel olabilir.",
        en="The picture is too large. It can be at most 6 MB and 25 megapixels.",
    )


class InvalidImageError(ApiError):
    code = "invalid_image"
    detail = LocalizedText(
        tr="Fotoğraf açılamadı. JPEG, PNG ya da WebP biçiminde bir fotoğraf seçin.",
        en="We could not open the picture. Choose a JPEG, PNG or WebP file.",
    )


def reencode_image(source: BinaryIO, *, max_side_pixels: int) -> bytes:
    """Return `source` as an upright JPEG without metadata, reduced to fit `max_side_pixels`."""
    content = source.read(MAX_IMAGE_BYTES + 1)
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"source exceeds MAX_IMAGE_BYTES={MAX_IMAGE_BYTES}")
    try:
        image = decode_image(content, max_side_pixels=max_side_pixels)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"source exceeds MAX_IMAGE_PIXELS={MAX_IMAGE_PIXELS}") from error
    # Pillow's decoders and its EXIF parser report malformed input with each of these types.
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        raise InvalidImageError(f"source is not one of {ACCEPTED_FORMATS}") from error

    # A new image inherits no EXIF, XMP or comment, and gives transparent pixels a background.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_image(content: bytes, *, max_side_pixels: int) -> Image.Image:
    # `open` reads only the header, so the pixel limit applies before any decoding.
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise ImageTooLargeError(f"size={image.size} exceeds MAX_IMAGE_PIXELS={MAX_IMAGE_PIXELS}")
    max_size = (max_side_pixels, max_side_pixels)
    image.draft(None, max_size)
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # `convert` clips 16-bit greyscale instead of scaling it.
        image = image.point(lambda value: value / 257)
    image = image.convert("RGBA")
    image.thumbnail(max_size, Image.Resampling.LANCZOS)
    return image
