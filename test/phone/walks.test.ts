// Loading the whole app costs more than most walks do, so they all share one file.
import './walks/encryption';
import './walks/layers';
import './walks/locks';
import './walks/main-job';
import './walks/photos';
import './walks/reminders';
import './walks/social-sign-in';
