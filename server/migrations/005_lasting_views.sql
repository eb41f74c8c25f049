-- A member gets no notices for a chat until its view ends or lapses. A view lost in a crash would do neither.
alter table views set logged;
