from functools import partial
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from cemre.core.images import MAX_IMAGE_BYTES
from cemre.notes.tasks import delete_detached_photos
from tests.support.concurrency import run_concurrently
from tests.support.synced_records import build_timestamp, create_note, delete_record, put_note

QUOTA_NAME = "cemre.notes.photos.MAX_PHOTO_BYTES_PER_USER"


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def get_photo_url(note, index=0):
    return f"/notes/{note['id']}/photos/{note['photos'][index]}"


def upload_photo(client, url, content=None, file_name="photo.jpg"):
    content = encode_image() if content is None else content
    return client.put(url, files={"file": (file_name, content, "image/jpeg")})


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).raise_for_status().content))


@pytest.fixture
def note(farmer_client):
    return create_note(farmer_client, photos=[str(uuid4()), str(uuid4())])


@pytest.fixture
def uploaded_note(runtime, farmer_client, note):
    for index in range(2):
        upload_photo(farmer_client, get_photo_url(note, index)).raise_for_status()
    runtime.task_queue.tasks.clear()
    return note


@pytest.fixture
def list_files(tmp_path):
    return lambda: [path for path in (tmp_path / "files").rglob("*") if path.is_file()]


def test_photo_returns_upright_and_without_exif(farmer_client, note):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 48.0, 3.0)}

    upload_photo(farmer_client, get_photo_url(note), encode_image((40, 30), exif=exif))

    image = download_image(farmer_client, get_photo_url(note))
    assert image.size == (30, 40)
    assert "exif" not in image.info


def test_large_photo_is_reduced(farmer_client, note):
    upload_photo(farmer_client, get_photo_url(note), encode_image((3200, 800)))

    assert download_image(farmer_client, get_photo_url(note)).size == (1600, 400)


def test_photo_is_served_as_an_uncached_jpeg(farmer_client, uploaded_note):
    headers = farmer_client.get(get_photo_url(uploaded_note)).headers

    assert (headers["Content-Type"], headers["Cache-Control"]) == ("image/jpeg", "no-store")


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "invalid_image"),
        (lambda: b"<svg xmlns='http://www.w3.org/2000/svg'/>", "invalid_image"),
        (lambda: encode_image().ljust(MAX_IMAGE_BYTES + 1), "image_too_large"),
        (lambda: encode_image((6000, 6000), "PNG", mode="1"), "image_too_large"),
    ],
    ids=["empty", "svg", "too_many_bytes", "too_many_pixels"],
)
def test_invalid_file_is_refused(farmer_client, note, list_files, build_content, expected_code):
    response = upload_photo(farmer_client, get_photo_url(note), build_content())

    assert response.json()["code"] == expected_code
    assert list_files() == []


def test_file_name_of_the_upload_is_ignored(farmer, farmer_client, note, list_files):
    upload_photo(farmer_client, get_photo_url(note), file_name="../tarla.jpg")

    [path] = list_files()
    assert path.parent.name == str(farmer.id)
    assert "tarla" not in path.name


def test_photo_that_the_note_does_not_list_is_refused(farmer_client, note):
    response = upload_photo(farmer_client, f"/notes/{note['id']}/photos/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "photo_not_found")


def test_missing_photos_omit_the_uploaded_ones(farmer_client, note):
    upload_photo(farmer_client, get_photo_url(note, 0))

    assert farmer_client.get(f"/notes/{note['id']}/missing-photos").json() == note["photos"][1:]


def test_concurrent_retries_store_one_file(farmer_client, note, list_files):
    responses = run_concurrently([partial(upload_photo, farmer_client, get_photo_url(note))] * 3)

    assert [response.status_code for response in responses] == [204] * 3
    assert len(list_files()) == 1


def test_concurrent_uploads_do_not_exceed_the_quota(farmer_client, list_files, monkeypatch):
    note = create_note(farmer_client, photos=[str(uuid4()) for _ in range(3)])
    upload_photo(farmer_client, get_photo_url(note, 0))
    monkeypatch.setattr(QUOTA_NAME, 2 * list_files()[0].stat().st_size)

    responses = run_concurrently(
        [partial(upload_photo, farmer_client, get_photo_url(note, index)) for index in (1, 2)]
    )

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["photo_quota_exceeded"]
    assert len(list_files()) == 2


@pytest.mark.parametrize(
    ("client_name", "expected_status"), [("client", 401), ("other_farmer_client", 404)]
)
def test_photo_routes_admit_only_the_owner(request, uploaded_note, client_name, expected_status):
    client = request.getfixturevalue(client_name)

    responses = [
        client.get(get_photo_url(uploaded_note)),
        upload_photo(client, get_photo_url(uploaded_note)),
        client.get(f"/notes/{uploaded_note['id']}/missing-photos"),
    ]

    assert [response.status_code for response in responses] == [expected_status] * 3


def test_listing_the_photo_id_of_another_farmer_gives_no_access(other_farmer_client, uploaded_note):
    other_note = create_note(other_farmer_client, photos=uploaded_note["photos"])

    assert other_farmer_client.get(get_photo_url(other_note)).status_code == 404


@pytest.mark.parametrize(("collection", "id_name"), [("notes", "id"), ("fields", "fieldId")])
def test_files_are_deleted_with_their_note_or_field(
    runtime, farmer_client, uploaded_note, list_files, collection, id_name
):
    delete_record(farmer_client, collection, {"id": uploaded_note[id_name]}, build_timestamp(9))
    runtime.task_queue.run_tasks(runtime)

    assert farmer_client.get(get_photo_url(uploaded_note)).status_code == 404
    assert list_files() == []


def test_removing_a_photo_deletes_only_its_file(runtime, farmer_client, uploaded_note, list_files):
    kept_ids = uploaded_note["photos"][1:]

    put_note(farmer_client, uploaded_note, photos=kept_ids, updatedAt=build_timestamp(9))
    runtime.task_queue.run_tasks(runtime)

    responses = [farmer_client.get(get_photo_url(uploaded_note, index)) for index in range(2)]
    assert [response.status_code for response in responses] == [404, 200]
    assert len(list_files()) == 1


def test_losing_writes_delete_no_file(runtime, farmer_client, uploaded_note, list_files):
    put_note(farmer_client, uploaded_note, photos=[], updatedAt=build_timestamp(7))
    delete_record(farmer_client, "notes", uploaded_note, build_timestamp(7))
    delete_detached_photos(runtime)

    assert len(list_files()) == 2


def test_failed_file_deletion_is_repeated(runtime, farmer_client, uploaded_note, list_files):
    delete_record(farmer_client, "notes", uploaded_note, build_timestamp(9))
    with (
        patch.object(runtime.storage, "delete_path", side_effect=TimeoutError),
        pytest.raises(TimeoutError),
    ):
        runtime.task_queue.run_tasks(runtime)

    delete_detached_photos(runtime)

    assert list_files() == []
