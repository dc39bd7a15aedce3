import type { FeedClass } from '../portal/buildFeed';

export type Course = Pick<FeedClass, 'courseCode' | 'title' | 'room' | 'lecturer'>;

function defineCourse(courseCode: string, title: string, room: string, lecturer: string): Course {
  return { courseCode, title, room, lecturer };
}

export const ELECTIVE = defineCourse('LA101', 'Spanish for Beginners', 'Arts 0.12', 'Marta Ruiz');

export const PROGRAMMES = {
  computing: [
    defineCourse('CS201', 'Algorithms', 'Turing 1.04', 'Dr Helen Marsh'),
    defineCourse('CS230', 'Databases', 'Lovelace 2.11', 'Dr Imran Qureshi'),
    defineCourse('CS245', 'Operating Systems', 'Turing 3.02', 'Prof Anna Keller'),
  ],
  mathematics: [
    defineCourse('MA210', 'Linear Algebra', 'Noether 1.01', 'Dr Sam Reid'),
    defineCourse('MA224', 'Probability', 'Noether 2.06', 'Prof Grace Adeyemi'),
    defineCourse('MA238', 'Numerical Methods', 'Lovelace 0.03', 'Dr Pavel Novak'),
  ],
  engineering: [
    defineCourse('EN301', 'Fluid Mechanics', 'Brunel 1.20', 'Prof Ian Fraser'),
    defineCourse('EN315', 'Control Systems', 'Brunel 2.08', 'Dr Yuki Tanaka'),
    defineCourse('EN340', 'Materials and Design', 'Workshop B', 'Dr Carla Mendes'),
  ],
  biology: [
    defineCourse('BI202', 'Genetics', 'Franklin 1.15', 'Dr Ruth Abrams'),
    defineCourse('BI218', 'Cell Biology', 'Franklin 3.01', 'Dr Omar Siddiq'),
    defineCourse('BI251', 'Ecology and Evolution', 'Darwin Hall', 'Prof Erin Walsh'),
  ],
  history: [
    defineCourse('HI110', 'The Medieval World', 'Arts 2.14', 'Dr Colin Price'),
    defineCourse('HI126', 'Empires and Revolutions', 'Great Hall', 'Prof Leila Nasser'),
    defineCourse('HI140', 'Working with Archives', 'Library 4', 'Dr Joan Hartley'),
  ],
  economics: [
    defineCourse('EC305', 'Econometrics', 'Robinson 1.07', 'Dr Nina Petrova'),
    defineCourse('EC312', 'Game Theory', 'Robinson 2.02', 'Prof David Osei'),
    defineCourse('EC330', 'Public Finance', 'Great Hall', 'Dr Mark Ellison'),
  ],
};
