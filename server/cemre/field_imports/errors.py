"""Refusals of a whole file. The problem of a single shape is a `ShapeProblem` in the response."""

from cemre.core.errors import ApiError, BodyTooLargeError
from cemre.core.language import LocalizedText


class FileTooLargeError(BodyTooLargeError):
    detail = LocalizedText(
        tr="Dosya çok büyük. Dosya da içindeki çizim de en çok 5 MB olabilir.",
        en="The file is too large. The file, and the drawing inside it, can be at most 5 MB.",
    )


class UnsupportedFileError(ApiError):
    code = "unsupported_file"
    detail = LocalizedText(
        tr="Bu dosya türünü okuyamıyoruz. GeoJSON, KML ya da KMZ dosyası seçin.",
        en="We cannot read this kind of file. Choose a GeoJSON, KML or KMZ file.",
    )


class MalformedFileError(ApiError):
    code = "malformed_file"
    detail = LocalizedText(
        tr="Dosya eksik inmiş ya da içinde yazım hatası var. Yeniden indirip tekrar deneyin.",
        en="The file is incomplete or has a syntax error. Download it again and retry.",
    )


class FileEncodingError(ApiError):
    code = "unsupported_encoding"
    detail = LocalizedText(
        tr="Dosyadaki harfler okunamadı. Dosyayı UTF-8 olarak kaydedip tekrar deneyin.",
        en="The letters in the file could not be read. Save it as UTF-8 and try again.",
    )


class XmlEntityError(ApiError):
    code = "xml_entities"
    detail = LocalizedText(
        tr="Dosyada güvenlik nedeniyle açmadığımız XML tanımları var. Yeniden dışa aktarın.",
        en="The file has XML definitions that we do not open for safety. Export it again.",
    )


class NoShapesError(ApiError):
    code = "no_shapes"
    detail = LocalizedText(
        tr="Dosyada çizilmiş bir sınır bulamadık.", en="We found no boundary in the file."
    )


class TooManyShapesError(ApiError):
    code = "too_many_shapes"
    detail = LocalizedText(
        tr="Bir dosyada en çok 200 şekil ve 50.000 nokta olabilir. "
        "Yalnızca kendi tarlalarınızı dışa aktarın.",
        en="A file can have at most 200 shapes and 50,000 points. Export only your own fields.",
    )
