DROP TABLE parent_link_mails, parent_links;
