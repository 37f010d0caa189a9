import { useContext } from 'react';
import AppContext from '../Context/AppContext';

const useControllers = () => useContext(AppContext).controllers;

export default useControllers;
