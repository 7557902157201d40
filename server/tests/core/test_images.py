from io import BytesIO

import pytest
from PIL import ExifTags, Image

from cemre.core.images import (
    MAX_IMAGE_BYTES,
    ImageTooLargeError,
    InvalidImageError,
    reencode_image,
)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def reencode_content(content):
    return Image.open(BytesIO(reencode_image(BytesIO(content), max_side_pixels=100)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_becomes_jpeg(image_format):
    content = encode_image(Image.new("RGB", (40, 20)), image_format)

    assert reencode_content(content).format == "JPEG"


def test_large_image_is_reduced_with_its_aspect_ratio():
    assert reencode_content(encode_image(Image.new("RGB", (800, 400)))).size == (100, 50)


def test_small_image_is_not_enlarged():
    assert reencode_content(encode_image(Image.new("RGB", (40, 20)))).size == (40, 20)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert reencode_content(encode_image(Image.new("RGB", (40, 20)), exif=exif)).size == (20, 40)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 52.0, 0.0)}
    content = encode_image(Image.new("RGB", (40, 20)), exif=exif, comment="Konya", xmp=b"<x/>")

    assert reencode_content(content).info.keys().isdisjoint({"exif", "comment", "xmp"})


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert reencode_content(content).getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_greyscale_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG")

    assert reencode_content(content).getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=1)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "GIF"), id="gif"),
        pytest.param(encode_image(Image.linear_gradient("L"))[:600], id="truncated"),
    ],
)
def test_unreadable_content_is_refused(content):
    with pytest.raises(InvalidImageError):
        reencode_content(content)


def test_content_over_the_byte_limit_is_refused():
    with pytest.raises(ImageTooLargeError):
        reencode_content(bytes(MAX_IMAGE_BYTES + 1))


@pytest.mark.parametrize("side_pixels", [6_000, 60_000])
def test_pixel_limit_is_checked_from_the_header(side_pixels):
    content = encode_image(Image.new("RGB", (8, 8)))
    size_offset = content.index(b"\xff\xc0") + 5
    content = content[:size_offset] + side_pixels.to_bytes(2) * 2 + content[size_offset + 4 :]

    with pytest.raises(ImageTooLargeError):
        reencode_content(content)
