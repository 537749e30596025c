-- By default a row over 2 kB is compressed, and then moved to a side table. That is half of all
-- entries, and sealed ones don't compress, so keep each row whole if it fits a page.
ALTER TABLE "records" SET (toast_tuple_target = 8160);
